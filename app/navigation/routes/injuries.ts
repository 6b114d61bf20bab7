import { InjuriesScreen } from '../../screens/injuries/InjuriesScreen';
import { InjuryEditorScreen } from '../../screens/injuries/InjuryEditorScreen';
import type { Feature } from '../feature';

export type InjuriesParamList = { Injuries: undefined; InjuryEditor: { injuryId?: string } | undefined };

export const injuriesFeature: Feature<InjuriesParamList> = {
  screens: {
    Injuries: { getComponent: () => InjuriesScreen },
    InjuryEditor: { getComponent: () => InjuryEditorScreen },
  },
};
