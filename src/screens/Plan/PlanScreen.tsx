import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {GAP, SCREEN_PADDING} from '../../styles/tokens';
import {CheckInList} from './CheckInList';
import {DraftList} from './DraftList';

const SECTIONS = ['checkIns', 'drafts'] as const;
type Section = (typeof SECTIONS)[number];

export function PlanScreen(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState<Section>('checkIns');
  const [selectedDay, setSelectedDay] = useState<string>();
  const showsCheckIns = section === 'checkIns';

  const addCheckIn = (): void =>
    navigation.navigate('CheckInEditor', {date: selectedDay});
  const addDraft = (): void => navigation.navigate('DraftEditor', {});

  const header = (
    <>
      <ScreenHeader
        title={t('common.tabs.plan')}
        trailing={
          <IconButton
            variant="filled"
            icon={faPlus}
            label={t(
              showsCheckIns ? 'plan.checkIn.newTitle' : 'plan.draft.newTitle',
            )}
            onPress={showsCheckIns ? addCheckIn : addDraft}
          />
        }
      />
      <View style={styles.sections}>
        <SegmentedControl<Section>
          label={t('common.tabs.plan')}
          options={SECTIONS.map(value => ({
            value,
            label: t(`plan.sections.${value}`),
          }))}
          value={section}
          onChange={setSection}
        />
      </View>
    </>
  );
  return (
    <Screen header={header} scrolls={false}>
      {showsCheckIns ? (
        <CheckInList
          selectedDay={selectedDay}
          onSelectDay={setSelectedDay}
          onAdd={addCheckIn}
        />
      ) : (
        <DraftList onAdd={addDraft} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {paddingHorizontal: SCREEN_PADDING, paddingBottom: GAP - 2},
});
