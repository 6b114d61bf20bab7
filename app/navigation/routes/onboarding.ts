import { ForgotPasswordScreen } from '../../screens/account/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/account/ResetPasswordScreen';
import { DisclaimerScreen } from '../../screens/onboarding/DisclaimerScreen';
import { ProfileSetupScreen } from '../../screens/onboarding/ProfileSetupScreen';
import { SignInScreen } from '../../screens/onboarding/SignInScreen';
import { SignUpScreen } from '../../screens/onboarding/SignUpScreen';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import type { Feature } from '../feature';

type SignedOutParamList = {
  Welcome: undefined;
  Disclaimer: undefined;
  SignUp: { disclaimerAccepted: true };
  SignIn: { email?: string } | undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string; isCodeMailed?: boolean };
};

type ProfileSetupParamList = { ProfileSetup: undefined };

export type OnboardingParamList = SignedOutParamList & ProfileSetupParamList;

/** The stack while nobody is signed in. */
export const signedOutScreens: Feature<SignedOutParamList>['screens'] = {
  Welcome: { getComponent: () => WelcomeScreen, options: { animation: 'fade' } },
  Disclaimer: { getComponent: () => DisclaimerScreen },
  SignUp: { getComponent: () => SignUpScreen },
  SignIn: { getComponent: () => SignInScreen },
  ForgotPassword: { getComponent: () => ForgotPasswordScreen },
  ResetPassword: { getComponent: () => ResetPasswordScreen },
};

/** The stack from sign-up until the profile questions are answered. */
export const profileSetupScreens: Feature<ProfileSetupParamList>['screens'] = {
  ProfileSetup: { getComponent: () => ProfileSetupScreen },
};
