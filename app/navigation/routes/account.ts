import { PendingReceiptRetry } from '../../components/account/premium/PendingReceiptRetry';
import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { DataCreditsScreen } from '../../screens/account/DataCreditsScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { MedicalDisclaimerScreen } from '../../screens/account/MedicalDisclaimerScreen';
import { NotificationSettingsScreen } from '../../screens/account/NotificationSettingsScreen';
import { PremiumScreen } from '../../screens/account/PremiumScreen';
import { SettingsScreen } from '../../screens/account/SettingsScreen';
import { type Feature, SLIDE_UP_OPTIONS } from '../feature';

export type AccountParamList = {
  Settings: undefined;
  NotificationSettings: undefined;
  ChangePassword: undefined;
  Premium: undefined;
  MedicalDisclaimer: undefined;
  DataCredits: undefined;
  DeleteAccount: undefined;
};

export const accountFeature: Feature<AccountParamList> = {
  screens: {
    Settings: { getComponent: () => SettingsScreen },
    NotificationSettings: { getComponent: () => NotificationSettingsScreen },
    ChangePassword: { getComponent: () => ChangePasswordScreen },
    Premium: { getComponent: () => PremiumScreen, options: SLIDE_UP_OPTIONS },
    MedicalDisclaimer: { getComponent: () => MedicalDisclaimerScreen },
    DataCredits: { getComponent: () => DataCreditsScreen },
    DeleteAccount: { getComponent: () => DeleteAccountScreen },
  },
  Effects: PendingReceiptRetry,
};
