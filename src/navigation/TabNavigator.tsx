import { useLingui } from '@lingui/react/macro';
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { BookmarksScreen } from '@/screens/BookmarksScreen';
import { MyFeedScreen } from '@/screens/MyFeedScreen';
import { PublisherFeedScreen } from '@/screens/PublisherFeedScreen';
import { PublishersScreen } from '@/screens/PublishersScreen';
import { RubricsScreen } from '@/screens/RubricsScreen';
import { SearchScreen } from '@/screens/SearchScreen';

import type { PublishersStackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';
import { TwoPaneLayout } from './TwoPaneLayout';

const Tab = createBottomTabNavigator<TabParamList>();
const PublishersStack = createNativeStackNavigator<PublishersStackParamList>();

function PublishersNavigator(): ReactElement {
  return (
    <PublishersStack.Navigator screenOptions={{ headerShown: false }}>
      <PublishersStack.Screen name="Publishers" component={PublishersScreen} />
      <PublishersStack.Screen name="PublisherFeed" component={PublisherFeedScreen} />
    </PublishersStack.Navigator>
  );
}

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} /> };
}

export function TabNavigator(): ReactElement {
  const { t } = useLingui();

  return (
    <TwoPaneLayout>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen
          name="MyFeed"
          component={MyFeedScreen}
          options={createTabOptions(t({ message: 'My feed', context: 'tab' }), 'layout')}
        />
        <Tab.Screen
          name="Rubrics"
          component={RubricsScreen}
          options={createTabOptions(t`Rubrics`, 'layers')}
        />
        <Tab.Screen
          name="PublishersTab"
          component={PublishersNavigator}
          options={createTabOptions(t`Publishers`, 'grid')}
        />
        <Tab.Screen
          name="Search"
          component={SearchScreen}
          options={createTabOptions(t`Search`, 'search')}
        />
        <Tab.Screen
          name="Bookmarks"
          component={BookmarksScreen}
          options={createTabOptions(t`Bookmarks`, 'bookmark')}
        />
      </Tab.Navigator>
    </TwoPaneLayout>
  );
}
