import { useState, type ReactElement } from 'react';

import { ICON_SIZES } from '../../../constants/spacing';
import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { NoteRow } from '../../components/NoteRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';

interface StatementRowProps {
  icon: IconName;
  title: string;
  notes: readonly { icon: IconName; title: string; text: string }[];
}

/** A row that opens `notes` in a sheet. */
export function StatementRow({ icon, title, notes }: StatementRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={icon} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {notes.map((note) => (
              <NoteRow
                key={note.title}
                leading={<Icon name={note.icon} size={ICON_SIZES.large} />}
                title={note.title}
                text={note.text}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
