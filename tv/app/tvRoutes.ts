import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TvRouteParams = {
  SignInEmail: undefined;
  SignInCode: undefined;
  ProfileList: undefined;
  /** Shows the robots of the active profile. */
  Showroom: undefined;
  SignOut: undefined;
};

export type TvScreenProps<Name extends keyof TvRouteParams> = NativeStackScreenProps<
  TvRouteParams,
  Name
>;
