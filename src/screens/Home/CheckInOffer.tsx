import {faCalendarCheck} from '@fortawesome/free-solid-svg-icons/faCalendarCheck';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {QuickCheckInSheet} from '../../components/QuickCheckInSheet';
import type {TabParamList} from '../../navigation/routes';

type HomeRouteProps = BottomTabScreenProps<TabParamList, 'Home'>;

/** Shown from the end of a session until a check-in is saved or Home loses focus. */
export function CheckInOffer(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation<HomeRouteProps['navigation']>();
  const sessionEnded = useRoute<HomeRouteProps['route']>().params?.sessionEnded;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    if (sessionEnded) {
      return navigation.addListener('blur', () =>
        navigation.setParams({sessionEnded: false}),
      );
    }
  }, [navigation, sessionEnded]);

  if (!sessionEnded) {
    return null;
  }
  return (
    <>
      <Banner
        icon={faCalendarCheck}
        tone="success"
        title={t('home.checkInOffer.title')}
        message={t('home.checkInOffer.message')}
        action={{
          label: t('home.checkInOffer.action'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <QuickCheckInSheet
          onClose={() => setIsSheetOpen(false)}
          onSaved={() => navigation.setParams({sessionEnded: false})}
        />
      )}
    </>
  );
}
