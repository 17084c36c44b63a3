import {faVideoSlash} from '@fortawesome/free-solid-svg-icons/faVideoSlash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {BRAND_PALETTE, RAISED_SHADOW} from '../../styles/palettes';
import {PURPOSE_ICONS} from '../../styles/purposeIcons';
import {LIGHT_THEME} from '../../styles/theme';
import {GAP, RADIUS} from '../../styles/tokens';

const FEED_ROTATIONS_DEG = [-8, 0, 8];
const EXAMPLES = [
  {purpose: 'messages', alignSelf: 'flex-start', marginLeft: '6%'},
  {purpose: 'search', alignSelf: 'flex-end', marginRight: '7%'},
  {purpose: 'following', alignSelf: 'flex-start', marginLeft: '12%'},
] as const;

/** Three tasks in front of the outlines of three blocked feeds. */
export function WelcomeIllustration(): ReactNode {
  const {t} = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <View aria-hidden style={styles.illustration}>
      {!isCompact && (
        <View style={styles.feeds}>
          {FEED_ROTATIONS_DEG.map(degrees => (
            <View
              key={degrees}
              style={[
                styles.feed,
                {
                  transform: [
                    {translateY: Math.abs(degrees) * 2},
                    {rotate: `${degrees}deg`},
                  ],
                },
              ]}>
              <Icon icon={faVideoSlash} size={28} color="outline" />
            </View>
          ))}
        </View>
      )}
      <ThemeProvider theme={LIGHT_THEME}>
        {EXAMPLES.map(({purpose, ...position}) => (
          <Card key={purpose} style={[styles.example, position]}>
            <IconTile
              icon={PURPOSE_ICONS[purpose]}
              tone="success"
              size={isCompact ? 32 : 40}
            />
            <Text variant="rowTitle" allowFontScaling={false}>
              {t(`onboarding.welcome.examples.${purpose}`)}
            </Text>
          </Card>
        ))}
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: GAP,
    paddingBottom: 16,
  },
  feeds: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 6,
    marginBottom: -52,
  },
  feed: {
    width: '30%',
    height: 192,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: BRAND_PALETTE.outline,
  },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    padding: 11,
    paddingRight: 18,
    boxShadow: RAISED_SHADOW,
  },
});
