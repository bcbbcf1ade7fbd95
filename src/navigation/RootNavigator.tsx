import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { COLORS } from '../../constants/colors';
import { OverlayHost } from '../components/OverlayHost';
import { COMMON_STRINGS } from '../data/strings/common';
import { ArchiveImportScreen } from '../screens/ArchiveImport/ArchiveImportScreen';
import { CameraScreen } from '../screens/Camera/CameraScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { GuideScreen } from '../screens/Guide/GuideScreen';
import { GuideTopicScreen } from '../screens/GuideTopic/GuideTopicScreen';
import { InteractionTableScreen } from '../screens/InteractionTable/InteractionTableScreen';
import { LicencesScreen } from '../screens/Licences/LicencesScreen';
import { NameManagerScreen } from '../screens/NameManager/NameManagerScreen';
import { NetworkScreen } from '../screens/Network/NetworkScreen';
import { NetworkIndicesScreen } from '../screens/NetworkIndices/NetworkIndicesScreen';
import { PhotoImportScreen } from '../screens/PhotoImport/PhotoImportScreen';
import { RecordEditorScreen } from '../screens/RecordEditor/RecordEditorScreen';
import { RecordListScreen } from '../screens/RecordList/RecordListScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SummaryScreen } from '../screens/Summary/SummaryScreen';
import { SurveyDetailScreen } from '../screens/SurveyDetail/SurveyDetailScreen';
import { SurveyListScreen } from '../screens/SurveyList/SurveyListScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.background } };

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          title: COMMON_STRINGS.appName,
          // From iOS 26 a swipe anywhere goes back, which would take over panning and sliders. The edge swipe remains.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}
        screenLayout={({ navigation, children }) => (
          <OverlayHost navigation={navigation}>{children}</OverlayHost>
        )}
      >
        <Stack.Screen name="SurveyList" component={SurveyListScreen} />
        <Stack.Screen name="SurveyDetail" component={SurveyDetailScreen} />
        <Stack.Screen name="RecordList" component={RecordListScreen} />
        <Stack.Screen name="NameManager" component={NameManagerScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="PhotoImport" component={PhotoImportScreen} options={{ animation: 'fade' }} />
        <Stack.Screen name="RecordEditor" component={RecordEditorScreen} />
        <Stack.Screen name="Network" component={NetworkScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="InteractionTable" component={InteractionTableScreen} />
        <Stack.Screen name="NetworkIndices" component={NetworkIndicesScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="ArchiveImport" component={ArchiveImportScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="GuideTopic" component={GuideTopicScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
