import AsyncStorage from '@react-native-async-storage/async-storage';
import { loadSettings } from '../../src/services/savedSettings';
import stored from '../fixtures/v1/settings.json';

describe.each(Object.keys(stored))('a damaged %s', (key) => {
  test.each(['{"state":', '', '42', '{"state":"gold"}', '["nope"]', '"2027-13-45"'])(
    '(%j) costs only itself',
    async (damage) => {
      await AsyncStorage.clear();
      const defaults = await loadSettings();
      await AsyncStorage.multiSet(Object.entries(stored));
      const intact = await loadSettings();
      await AsyncStorage.setItem(key, damage);
      const name = key.replace('hookready.', '');
      expect(await loadSettings()).toEqual({ ...intact, [name]: defaults[name] });
    },
  );
});
