const { cp } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Copies `image` to the Android drawable `notification_icon`, which notifications name as their `smallIcon`. */
module.exports = function withNotificationIcon(config, { image }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.resolve(projectRoot, image),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/notification_icon.png'),
      );
      return modConfig;
    },
  ]);
};
