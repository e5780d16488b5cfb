import type { ReactElement } from 'react';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StoryObj } from '@storybook/react-vite';
import { useTheme } from 'react-native-paper';
import { fn } from 'storybook/test';

import { type AppTheme, createNavigationTheme } from '@app/theme';

import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';
import { ScreenLayout } from './ScreenLayout';
import { TextButton } from './TextButton';

export default { title: 'Components/ScreenLayout' };

const Stack = createNativeStackNavigator();

function ExampleScreen(): ReactElement {
  return (
    <ScreenLayout
      title="Title"
      headerRight={<TextButton label="Save" onPress={fn()} />}
      footer={<ActionButton label="Main action" onPress={fn()} />}
    >
      <EmptyState title="Content" />
    </ScreenLayout>
  );
}

function ExampleNavigator(): ReactElement {
  return (
    <NavigationContainer theme={createNavigationTheme(useTheme<AppTheme>())}>
      <Stack.Navigator>
        <Stack.Screen name="Example" component={ExampleScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export const HeaderAndFooter: StoryObj = { render: () => <ExampleNavigator /> };
