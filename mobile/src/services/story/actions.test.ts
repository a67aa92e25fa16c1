import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { STORY_ACTIONS } from './actions';

const save = STORY_ACTIONS.find(({ name }) => name === 'save');
const CASES = {
  ios: [['27.0', true]],
  android: [
    [29, true],
    [30, false],
    [36, false],
  ],
};

it.each(CASES[Platform.OS])(
  'on system version %s, saving a story asks for permission: %s',
  async (version, asks) => {
    jest.clearAllMocks();
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    expect(await save.run('/story.png')).toBe('saved');
    expect(Asset.create).toHaveBeenCalledWith('file:///story.png');
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(asks ? 1 : 0);
  },
);
