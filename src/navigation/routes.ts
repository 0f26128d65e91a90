import type { NavigatorScreenParams } from '@react-navigation/native';

import type { RoundSource } from '@/domain/round';

export type TabRoutes = {
  Home: undefined;
  Review: undefined;
  MockStart: undefined;
  Glossary: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Chapter: { chapterId: number };
  Study: { source: RoundSource };
  MockExam: { sessionId: string };
  MockAnswers: { sessionId: string };
  Reports: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends StackRoutes {}
  }
}
