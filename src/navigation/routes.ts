import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type PublishersStackParamList = {
  Publishers: undefined;
  PublisherFeed: { publisherId: string };
};

export type TabParamList = {
  MyFeed: undefined;
  Rubrics: undefined;
  PublishersTab: NavigatorScreenParams<PublishersStackParamList> | undefined;
  /** `tag` replaces the current search. */
  Search: { tag?: string } | undefined;
  Bookmarks: undefined;
};

export type FeedSettingsSection = 'rubrics' | 'publishers' | 'appearance';

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Article: { articleId: string };
  /** `filterId` edits a saved filter; `includeTags` prefills a new one. */
  FilterEditor: { filterId?: string; includeTags?: string[] } | undefined;
  FeedSettings: { section: FeedSettingsSection } | undefined;
  AppSettings: undefined;
  Feedback: undefined;
  Licences: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
