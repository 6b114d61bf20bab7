import { StackActions, useNavigation } from '@react-navigation/native';
import type { CommunityParamList } from '../../navigation/routes/community';

/** Returns a function that pushes a screen, since profiles, lists and posts lead to further ones of their own kind. */
export function usePushCommunityScreen() {
  const navigation = useNavigation();
  return <Name extends keyof CommunityParamList>(name: Name, params: CommunityParamList[Name]) => {
    // The second press of a double tap finds the screen unfocused.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
  };
}
