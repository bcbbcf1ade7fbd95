import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import appConfig from '../../../app.json';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import {
  LICENCE_STRINGS,
  MODEL_LIMITS,
  PRIVACY_STATEMENT,
  SETTINGS_STRINGS,
} from '../../data/strings/settings';
import { getSettings } from '../../database/settingsRepository';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { BackupSection } from './BackupSection';
import { RecordingSection } from './RecordingSection';
import { StatementRow } from './StatementRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const query = useQuery(getSettings);
  return (
    <Screen title={SETTINGS_STRINGS.title}>
      <QueryView query={query}>
        {(settings) => (
          <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
            <RecordingSection settings={settings} />
            <BackupSection lastArchiveAt={settings.lastArchiveAt} />
            <SectionLabel label={SETTINGS_STRINGS.aboutLabel} />
            <RowGroup>
              <StatementRow icon="lock-closed-outline" {...PRIVACY_STATEMENT} />
              <StatementRow icon="bulb-outline" {...MODEL_LIMITS} />
              <ListRow
                icon="document-text-outline"
                label={LICENCE_STRINGS.title}
                onPress={() => navigation.navigate('Licences')}
              />
              <ListRow
                icon="information-circle-outline"
                label={SETTINGS_STRINGS.version}
                value={appConfig.expo.version}
              />
            </RowGroup>
          </ScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
