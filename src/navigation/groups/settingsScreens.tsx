import {LanguageScreen} from '../../screens/Language/LanguageScreen';
import {Stack} from '../Stack';

export const settingsScreens = (
  <Stack.Screen name="Language" component={LanguageScreen} />
);
