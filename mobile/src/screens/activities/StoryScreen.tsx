import { Screen } from '../../components/common/Screen';

export function StoryScreen() {
  return <Screen title="Story">{null}</Screen>;
}
