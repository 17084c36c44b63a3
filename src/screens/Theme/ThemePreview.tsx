import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {BrandSurface} from '../../components/BrandSurface';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {PillLabel} from '../../components/PillLabel';
import {ProgressBar} from '../../components/ProgressBar';
import {ProgressRing} from '../../components/ProgressRing';
import {Text} from '../../components/Text';
import {PURPOSE_ICONS} from '../../styles/purposeIcons';
import type {Theme} from '../../styles/theme';
import {COMPACT_FONT_SCALE, GAP, RADIUS} from '../../styles/tokens';

const SAMPLE_PROGRESS = 0.7;

/** A miniature of Home in `theme`, which need not be the app's theme. */
export function ThemePreview({theme}: {theme: Theme}): ReactNode {
  const {t} = useTranslation();
  const {background, chartBar} = theme.colors;
  return (
    <ThemeProvider theme={theme}>
      <View
        accessible
        role="img"
        aria-label={t('theme.previewLabel')}
        style={[
          styles.frame,
          {backgroundColor: background, borderColor: chartBar},
        ]}>
        <BrandSurface style={styles.row}>
          <ProgressRing progress={SAMPLE_PROGRESS} size={40} strokeWidth={6} />
          <View style={styles.text}>
            <Text variant="section">{t('theme.sample.headline')}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t('theme.sample.detail')}
            </Text>
          </View>
        </BrandSurface>
        <Card style={styles.row}>
          <IconTile icon={PURPOSE_ICONS.search} />
          <View style={[styles.text, styles.progress]}>
            <Text variant="rowTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t('common.purposes.search')}
            </Text>
            <ProgressBar progress={SAMPLE_PROGRESS} />
          </View>
          <PillLabel label={t('theme.sample.action')} />
        </Card>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  frame: {
    gap: 8,
    padding: 10,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: GAP,
    borderRadius: RADIUS.card,
  },
  text: {flex: 1},
  progress: {gap: 6},
});
