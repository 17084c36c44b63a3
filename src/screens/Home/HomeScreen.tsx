import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Grid} from '../../components/Grid';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {StatusMessage} from '../../components/StatusMessage';
import {Text} from '../../components/Text';
import {useGetAccess} from '../../hooks/useAccess';
import {useFormatter} from '../../hooks/useFormatter';
import {useNow} from '../../hooks/useNow';
import {getEnabledPlatforms} from '../../lib/platforms/platforms';
import {useCollection} from '../../lib/store/StoresContext';
import {GAP} from '../../styles/tokens';
import {AddPlatformCard} from './AddPlatformCard';
import {CheckInOffer} from './CheckInOffer';
import {NextCheckInCard} from './NextCheckInCard';
import {PlatformCard} from './PlatformCard';
import {ProtectionWarning} from './ProtectionWarning';
import {TodaySummary} from './TodaySummary';

export function HomeScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatLongDate} = useFormatter();
  const now = useNow();
  const getAccess = useGetAccess();
  const cards = getEnabledPlatforms(useCollection('platforms')).map(({id}) => ({
    platformId: id,
    access: getAccess({platformId: id}),
  }));
  const openPlatforms = (): void => navigation.navigate('Platforms');

  return (
    <Screen>
      <View style={styles.header}>
        <Text variant="caption" color="onSurfaceVariant">
          {formatLongDate(now)}
        </Text>
        <Text role="heading" variant="title">
          {t('home.title')}
        </Text>
      </View>
      <ProtectionWarning />
      {cards.length === 0 ? (
        <StatusMessage
          icon={faPlus}
          title={t('home.empty.title')}
          message={t('home.empty.message')}
          action={{label: t('home.addPlatform'), onPress: openPlatforms}}
        />
      ) : (
        <>
          <TodaySummary accesses={cards.map(({access}) => access)} now={now} />
          <CheckInOffer />
          <NextCheckInCard />
          <SectionHeader
            title={t('home.yourPlatforms')}
            action={{
              label: t('home.edit'),
              accessibilityLabel: t('home.editPlatforms'),
              onPress: openPlatforms,
            }}
          />
          <Grid minColumnWidth={134} gap={GAP}>
            {cards.map(card => (
              <PlatformCard key={card.platformId} {...card} />
            ))}
            {cards.length % 2 === 1 && (
              <AddPlatformCard onPress={openPlatforms} />
            )}
          </Grid>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: 6},
});
