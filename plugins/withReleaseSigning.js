const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads the properties at build time, so no secret is written into the generated project.
// A release build fails while they are unset; a debug build does not need them.
const RELEASE_SIGNING_SCRIPT = `
android {
    signingConfigs {
        release {
            if (project.hasProperty('CALLWRAP_KEYSTORE_PATH')) {
                storeFile file(project.property('CALLWRAP_KEYSTORE_PATH'))
                storePassword project.property('CALLWRAP_KEYSTORE_PASSWORD')
                keyAlias project.property('CALLWRAP_KEY_ALIAS')
                keyPassword project.property('CALLWRAP_KEY_PASSWORD')
            }
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
`;

/** Signs Android releases with the operator's key. Expo's template signs them with the debug key. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (modConfig) => {
    if (!modConfig.modResults.contents.includes(RELEASE_SIGNING_SCRIPT)) {
      modConfig.modResults.contents += RELEASE_SIGNING_SCRIPT;
    }
    return modConfig;
  });
};
