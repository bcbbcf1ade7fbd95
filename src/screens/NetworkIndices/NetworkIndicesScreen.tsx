import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { COLORS } from '../../../constants/colors';
import { AppText } from '../../components/AppText';
import { InsectFieldTabs } from '../../components/InsectFieldTabs';
import { layoutStyles } from '../../components/layoutStyles';
import { Screen } from '../../components/Screen';
import { INDEX_STRINGS } from '../../data/strings/indices';
import { computeIndices } from '../../domain/indices/computeIndices';
import { formatBasis, formatIndices } from '../../domain/indices/formatIndices';
import type { ScreenProps } from '../../navigation/routes';
import { IndexCard } from './IndexCard';
import { SpecialisationCard } from './SpecialisationCard';

export function NetworkIndicesScreen({ route }: ScreenProps<'NetworkIndices'>): ReactElement {
  return (
    <Screen title={INDEX_STRINGS.title}>
      <InsectFieldTabs surveyId={route.params.surveyId} analyseNetwork={computeIndices}>
        {({ field, network, result: indices }) => (
          <ScrollView contentContainerStyle={layoutStyles.scrollContent}>
            <AppText variant="caption" color={COLORS.textSecondary}>
              {formatBasis(network)}
            </AppText>
            {formatIndices(network, indices, field).map((index) => (
              <IndexCard key={index.name} index={index} />
            ))}
            <SpecialisationCard indices={indices} />
          </ScrollView>
        )}
      </InsectFieldTabs>
    </Screen>
  );
}
