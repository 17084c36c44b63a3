import {faCircleHalfStroke} from '@fortawesome/free-solid-svg-icons/faCircleHalfStroke';
import {faLock} from '@fortawesome/free-solid-svg-icons/faLock';
import {faMoon} from '@fortawesome/free-solid-svg-icons/faMoon';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import {faSun} from '@fortawesome/free-solid-svg-icons/faSun';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type ScrollView} from 'react-native';
import {Button} from '../../components/Button';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {RadioRow} from '../../components/RadioRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useIsPro} from '../../hooks/useIsPro';
import {useCollection} from '../../lib/store/StoresContext';
import type {RouteProps} from '../../navigation/routes';
import {GAP} from '../../styles/tokens';
import {settingsSchema, type Settings} from '../../types/settings';
import {AccentColorPicker} from './AccentColorPicker';
import {ThemePreview} from './ThemePreview';
import {useThemeEditor} from './useThemeEditor';

const MODES = settingsSchema.shape.theme.options;
const BASES = ['light', 'dark'] as const;
const MODE_ICONS = {
  system: faCircleHalfStroke,
  light: faSun,
  dark: faMoon,
  custom: faPalette,
};

export function ThemeScreen({navigation}: RouteProps<'Theme'>): ReactNode {
  const {t} = useTranslation();
  const subtitles = useModeSubtitles();
  const editor = useThemeEditor();
  const {customTheme, selectCustomTheme} = editor;
  const [initialMode] = useState(editor.mode);
  const scrollRef = useRef<ScrollView>(null);

  /** On a small phone, choosing Custom adds its controls outside the viewport. */
  function revealCustomControls(): void {
    if (initialMode !== 'custom') {
      scrollRef.current?.scrollToEnd();
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={t('theme.title')} exit="back" />}
      footer={
        editor.isLocked && (
          <Button
            label={t('theme.unlock')}
            icon={faLock}
            onPress={() =>
              navigation.navigate('Paywall', {feature: 'customTheme'})
            }
          />
        )
      }>
      <View role="radiogroup" aria-label={t('theme.title')}>
        <ListGroup>
          {MODES.map(mode => (
            <RadioRow
              key={mode}
              title={t(`theme.modes.${mode}`)}
              subtitle={subtitles[mode]}
              leading={<IconTile icon={MODE_ICONS[mode]} />}
              selected={mode === editor.mode}
              onPress={() => editor.selectMode(mode)}
            />
          ))}
        </ListGroup>
      </View>
      <ThemePreview theme={editor.previewTheme} />
      {editor.mode === 'custom' && (
        <View onLayout={revealCustomControls} style={styles.customControls}>
          <AccentColorPicker
            value={customTheme.accentColor}
            onChange={accentColor =>
              selectCustomTheme({...customTheme, accentColor})
            }
          />
          <SegmentedControl
            label={t('theme.base')}
            options={BASES.map(base => ({
              value: base,
              label: t(`theme.bases.${base}`),
            }))}
            value={customTheme.base}
            onChange={base => selectCustomTheme({...customTheme, base})}
          />
        </View>
      )}
    </Screen>
  );
}

function useModeSubtitles(): Partial<Record<Settings['theme'], string>> {
  const {t} = useTranslation();
  const isPro = useIsPro();
  const isKept = useCollection('settings').theme === 'custom';
  const lockedSubtitle = t(isKept ? 'theme.customKept' : 'theme.customLocked');
  return {
    system: t('theme.systemDetail'),
    custom: isPro ? t('theme.customDetail') : lockedSubtitle,
  };
}

const styles = StyleSheet.create({
  customControls: {gap: GAP},
});
