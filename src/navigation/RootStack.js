import { createStackNavigator } from '@react-navigation/stack';
import { layout } from '../components/layout';
import { ActionEditorScreen } from '../screens/ActionEditorScreen/ActionEditorScreen';
import { ArrangeScreen } from '../screens/ArrangeScreen';
import { BreakScreen } from '../screens/BreakScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EntryEditorScreen } from '../screens/EntryEditorScreen';
import { LogSomethingScreen } from '../screens/LogSomethingScreen';
import { MilestoneDetailScreen } from '../screens/MilestoneDetailScreen/MilestoneDetailScreen';
import { MilestoneEditorScreen } from '../screens/MilestoneEditorScreen/MilestoneEditorScreen';
import { MomentEditorScreen } from '../screens/MomentEditorScreen/MomentEditorScreen';
import { OpeningScreen } from '../screens/OpeningScreen';
import { PaywallScreen } from '../screens/PaywallScreen/PaywallScreen';
import { SettingsScreen } from '../screens/SettingsScreen/SettingsScreen';
import { VisionDetailScreen } from '../screens/VisionDetailScreen/VisionDetailScreen';
import { VisionEditorScreen } from '../screens/VisionEditorScreen/VisionEditorScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { Tabs } from './Tabs';

const Stack = createStackNavigator();

// The first of a stage's screens is the one that it opens on.
const SCREENS_BY_STAGE = {
  signedOut: { Welcome: WelcomeScreen },
  unsubscribed: { Paywall: PaywallScreen, DeleteAccount: DeleteAccountScreen },
  opening: { Opening: OpeningScreen },
  ready: {
    Tabs,
    VisionDetail: VisionDetailScreen,
    VisionEditor: VisionEditorScreen,
    MilestoneDetail: MilestoneDetailScreen,
    MilestoneEditor: MilestoneEditorScreen,
    ActionEditor: ActionEditorScreen,
    EntryEditor: EntryEditorScreen,
    MomentEditor: MomentEditorScreen,
    LogSomething: LogSomethingScreen,
    Arrange: ArrangeScreen,
    Break: BreakScreen,
    Settings: SettingsScreen,
    Paywall: PaywallScreen,
    DeleteAccount: DeleteAccountScreen,
  },
};

export function RootStack({ stage }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: layout.fill }}>
      {Object.entries(SCREENS_BY_STAGE[stage]).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
