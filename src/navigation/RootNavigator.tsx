import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { ChapterScreen } from '@/features/chapters/ChapterScreen';
import { MockAnswersScreen } from '@/features/mock-exam/MockAnswersScreen';
import { MockExamScreen } from '@/features/mock-exam/MockExamScreen';
import { ReportsScreen } from '@/features/reports/ReportsScreen';
import { AboutScreen } from '@/features/settings/AboutScreen';
import { StudyScreen } from '@/features/study/StudyScreen';
import { useServices } from '@/hooks/use-services';
import { useIsMotionReduced, usePalette } from '@/theme/ThemeProvider';

import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  const { reminders } = useServices();
  const { isDark, background } = usePalette();
  const isMotionReduced = useIsMotionReduced();
  const navigationRef = useNavigationContainerRef();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(
    () => reminders.subscribeToOpen(() => navigationRef.navigate('Tabs', { screen: 'Home' }, { pop: true })),
    [reminders, navigationRef],
  );

  // With Metro's inlineRequires, getComponent defers loading a screen's modules until it is opened.
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Chapter" getComponent={() => ChapterScreen} />
        <Stack.Screen name="Study" getComponent={() => StudyScreen} />
        <Stack.Screen name="MockExam" getComponent={() => MockExamScreen} />
        <Stack.Screen name="MockAnswers" getComponent={() => MockAnswersScreen} />
        <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
