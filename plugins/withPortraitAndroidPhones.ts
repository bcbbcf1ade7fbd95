import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

/** Android's own boundary between phones and tablets. */
const MIN_TABLET_WIDTH_DP = 600;

const LOCK_PHONES_KOTLIN = `    if (resources.configuration.smallestScreenWidthDp < ${MIN_TABLET_WIDTH_DP}) {
      requestedOrientation = android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT
    }`;

/** Locks Android phones to portrait. The manifest's `screenOrientation` would lock tablets too. */
const withPortraitAndroidPhones: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'portrait-phones',
      src: modConfig.modResults.contents,
      newSrc: LOCK_PHONES_KOTLIN,
      anchor: /super\.onCreate\(/,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withPortraitAndroidPhones;
