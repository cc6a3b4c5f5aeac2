import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { InsightsScreen } from '../screens/InsightsScreen/InsightsScreen';
import { ScrapbookScreen } from '../screens/ScrapbookScreen/ScrapbookScreen';
import { TodayScreen } from '../screens/TodayScreen/TodayScreen';
import { VisionsScreen } from '../screens/VisionsScreen/VisionsScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Visions" component={VisionsScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Scrapbook" component={ScrapbookScreen} />
    </Tab.Navigator>
  );
}
