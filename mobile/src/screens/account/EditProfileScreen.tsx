import { Screen } from '../../components/common/Screen';

export function EditProfileScreen() {
  return <Screen title="EditProfile">{null}</Screen>;
}
