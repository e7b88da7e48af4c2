import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

// Android repeats the first intent when it recreates the activity or relaunches it from Recents.
const CLEAR_REPEATED_LINK = `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`;

// A tap that restores a terminated process arrives here, before JavaScript listens for links.
const STORE_NEW_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

/** Makes `Linking.getInitialURL()` return the link that was just opened, and never an older one. */
const withAndroidLaunchLink: ConfigPlugin = (config) =>
  withMainActivity(config, (activityConfig) => {
    const { contents } = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: CLEAR_REPEATED_LINK,
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'clear-repeated-link',
      comment: '    //',
    });
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: contents,
      newSrc: STORE_NEW_INTENT,
      anchor: /class MainActivity/,
      offset: 1,
      tag: 'store-new-intent',
      comment: '  //',
    }).contents;
    return activityConfig;
  });

export default withAndroidLaunchLink;
