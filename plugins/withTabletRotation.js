const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

// onConfigurationChanged covers a foldable, which changes size without a new activity.
const ACTIVITY_METHODS = `  override fun onStart() {
    super.onStart()
    updateOrientation(resources.configuration)
  }

  override fun onConfigurationChanged(newConfig: android.content.res.Configuration) {
    super.onConfigurationChanged(newConfig)
    updateOrientation(newConfig)
  }

  private fun updateOrientation(configuration: android.content.res.Configuration) {
    val isTablet = configuration.smallestScreenWidthDp >= 600
    requestedOrientation =
      if (isTablet) android.content.pm.ActivityInfo.SCREEN_ORIENTATION_UNSPECIFIED
      else android.content.pm.ActivityInfo.SCREEN_ORIENTATION_PORTRAIT
  }`;

/**
 * Keeps Android phones upright and lets tablets rotate. The manifest has one orientation for every
 * screen size, so the activity chooses.
 */
module.exports = function withTabletRotation(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = CodeGenerator.mergeContents({
      src: activityConfig.modResults.contents,
      newSrc: ACTIVITY_METHODS,
      anchor: /class MainActivity/,
      offset: 1,
      tag: 'tablet-rotation',
      comment: '//',
    }).contents;
    return activityConfig;
  });
};
