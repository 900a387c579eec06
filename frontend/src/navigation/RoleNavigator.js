import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../common/components/Icon';
import { useTone } from '../common/hooks/useTone';
import { COLORS, LAYOUT, TAB_BAR, TONES } from '../constants/theme';
import { HEADER_OPTIONS } from './screenOptions';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

/** On the web a hidden tab stays in the page, where the keyboard could still reach it. */
function TabScene({ children }) {
  return (
    <View inert={!useIsFocused()} style={LAYOUT.fill}>
      {children}
    </View>
  );
}

// Memoized, or every screen that opens above the tabs would redraw them.
const Tabs = memo(function Tabs({ tabs }) {
  const accent = useTone();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={(scene) => <TabScene>{scene.children}</TabScene>}
      screenOptions={{
        headerTitleStyle: HEADER_OPTIONS.headerTitleStyle,
        tabBarActiveTintColor: accent.text,
        tabBarInactiveTintColor: COLORS.secondary,
        tabBarBadgeStyle: { backgroundColor: TONES.danger.fill },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: TAB_BAR.labelSize },
        tabBarStyle: { height: TAB_BAR.height + insets.bottom },
      }}
    >
      {tabs.map(({ name, icon, component, ...options }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
            ...options,
          }}
        />
      ))}
    </Tab.Navigator>
  );
});

/**
 * A role's bottom tabs, under one stack of the screens that open from them. Those cover the tab
 * bar, because most open from several tabs and keep their main action at the bottom.
 *
 * @param tabs `{name, icon, component, ...options}` each
 * @param screens `{name, component, ...options}` each
 */
export function RoleNavigator({ tabs, screens }) {
  return (
    <Stack.Navigator screenOptions={HEADER_OPTIONS}>
      <Stack.Screen name="Tabs" options={{ headerShown: false }}>
        {() => <Tabs tabs={tabs} />}
      </Stack.Screen>
      {screens.map(({ name, component, ...options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
}
