import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {useTheme} from '../../styles/theme';
import {FONT_FAMILY} from '../../styles/typography';
import {countCodePoints, MAX_DRAFT_LENGTH} from '../../types/inputLimits';
import type {SaveStatus} from './useDraftAutosave';

interface CaptionFieldProps {
  text: string;
  status: SaveStatus;
  autoFocus: boolean;
  onChangeText(text: string): void;
}

/** Fills the free height and scrolls its text, so that the counter stays in view. */
export function CaptionField({
  text,
  status,
  autoFocus,
  onChangeText,
}: CaptionFieldProps): ReactNode {
  const {t} = useTranslation();
  const {colors, dark} = useTheme();
  const length = countCodePoints(text);
  const isUnsaved = status === 'unsaved';
  return (
    <Card style={[styles.card, isUnsaved && {borderColor: colors.error}]}>
      <View style={styles.inputArea}>
        <TextInput
          multiline
          aria-label={t('plan.draft.text')}
          autoFocus={autoFocus}
          placeholder={t('plan.draft.placeholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          value={text}
          onChangeText={onChangeText}
          style={[
            StyleSheet.absoluteFill,
            styles.input,
            {color: colors.onSurface},
          ]}
        />
      </View>
      <View style={styles.statusBar}>
        {status === 'saved' && (
          <Icon icon={faCheck} size={12} color="success" />
        )}
        <Text
          variant="caption"
          color={isUnsaved ? 'error' : 'onSurfaceVariant'}
          style={styles.status}>
          {status !== 'empty' && t(`plan.draft.status.${status}`)}
        </Text>
        <Text
          variant="caption"
          color={length > MAX_DRAFT_LENGTH ? 'error' : 'onSurfaceVariant'}>
          {t('plan.draft.counter', {length, max: MAX_DRAFT_LENGTH})}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 8},
  inputArea: {flexGrow: 1, minHeight: 100},
  input: {
    padding: 0,
    fontFamily: FONT_FAMILY.medium,
    fontSize: 16,
    lineHeight: 25,
    verticalAlign: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  statusBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  status: {flexGrow: 1},
});
