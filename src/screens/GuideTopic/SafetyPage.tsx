import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { NoteRow } from '../../components/NoteRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Sprite } from '../../components/Sprite';
import { SpriteScene } from '../../components/SpriteScene';
import { EMERGENCY_ADVICE, SAFETY_SECTIONS } from '../../data/guide/safety';
import { SAFETY_SCENE } from '../../data/guide/scenes';
import { GUIDE_STRINGS } from '../../data/strings/guide';

function EmergencyCard(): ReactElement {
  return (
    <Card style={styles.emergency}>
      <AppText variant="heading" role="heading" color={COLORS.error}>
        {EMERGENCY_ADVICE.title}
      </AppText>
      {EMERGENCY_ADVICE.symptoms.map((symptom) => (
        <View key={symptom} style={layoutStyles.row}>
          <Icon name="alert-circle" color={COLORS.error} />
          <AppText style={layoutStyles.fill}>{symptom}</AppText>
        </View>
      ))}
      <AppText variant="caption">{EMERGENCY_ADVICE.noteForAdults}</AppText>
    </Card>
  );
}

export function SafetyPage(): ReactElement {
  return (
    <>
      <SpriteScene layers={SAFETY_SCENE} height={150} />
      <AppText>{GUIDE_STRINGS.safetyIntro}</AppText>
      {SAFETY_SECTIONS.map((section) => (
        <Fragment key={section.title}>
          <SectionLabel label={section.title} />
          <RowGroup>
            {section.notes.map(({ sprite, title, text }) => (
              <NoteRow key={title} leading={<Sprite source={sprite} size={48} />} title={title} text={text} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <EmergencyCard />
    </>
  );
}

const styles = StyleSheet.create({
  emergency: { backgroundColor: COLORS.errorSurface, borderColor: COLORS.error },
});
