import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {Screen, SCREEN_CONTENT_STYLE} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SectionHeader} from '../../components/SectionHeader';
import {useShowSnackbar} from '../../components/Snackbar';
import {useNow} from '../../hooks/useNow';
import {useTargetOptions} from '../../hooks/useTargetOptions';
import {useCollection} from '../../lib/store/StoresContext';
import {GAP} from '../../styles/tokens';
import {MAX_ROUTINE_COUNT} from '../../types/inputLimits';
import {DailyLimitList} from './DailyLimitList';
import {RoutineCard} from './RoutineCard';
import {RoutineTemplates} from './RoutineTemplates';

export function LimitsScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();
  const routines = useCollection('routines');
  const targetOptions = useTargetOptions();
  const now = useNow();

  function openNewRoutine(): void {
    if (routines.length >= MAX_ROUTINE_COUNT) {
      showSnackbar({text: t('routines.tooMany', {max: MAX_ROUTINE_COUNT})});
    } else {
      navigation.navigate('RoutineEditor', {});
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('limits.title')} />} scrolls={false}>
      <FlatList
        data={routines}
        renderItem={({item}) => (
          <RoutineCard routine={item} targetOptions={targetOptions} now={now} />
        )}
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListHeaderComponent={
          <SectionHeader
            title={t('routines.title')}
            action={{label: t('routines.create'), onPress: openNewRoutine}}
          />
        }
        ListEmptyComponent={RoutineTemplates}
        ListFooterComponent={
          <View style={styles.section}>
            <SectionHeader title={t('limits.dailyLimits')} />
            <DailyLimitList />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {gap: GAP},
});
