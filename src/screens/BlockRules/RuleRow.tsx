import {useNavigation} from '@react-navigation/native';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../components/Badge';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {PendingChangeRow} from '../../components/PendingChangeNotice';
import {Switch} from '../../components/Switch';
import {useIsPro} from '../../hooks/useIsPro';
import {usePendingChange} from '../../hooks/usePendingChange';
import {useStrictModeActions} from '../../hooks/useStrictModeActions';
import {RULE_ICONS} from '../../styles/ruleIcons';
import type {CustomRule} from '../../types/customRule';

export const RuleRow = memo(function CustomRuleRow({
  rule,
}: {
  rule: CustomRule;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {saveCustomRule} = useStrictModeActions();
  const isPro = useIsPro();
  const {id, platformId, kind, pattern} = rule;
  const pending = usePendingChange({kind: 'customRule', recordId: id});

  function openRule(): void {
    if (isPro) {
      navigation.navigate('RuleEditor', {platformId, ruleId: id});
    } else {
      navigation.navigate('Paywall', {feature: 'customRules'});
    }
  }

  return (
    <PendingChangeRow kind="customRule" recordId={id} name={pattern}>
      <ListRow
        title={pattern}
        subtitle={t(`rules.kinds.${kind}.summary`)}
        numberOfLines={2}
        leading={
          <IconTile
            icon={RULE_ICONS[kind]}
            tone={isPro && rule.enabled ? 'primary' : 'neutral'}
          />
        }
        trailing={
          !isPro && <Badge label={t('rules.inactive')} tone="neutral" />
        }
        control={
          isPro && (
            <Switch
              label={t('rules.toggle', {pattern})}
              value={rule.enabled}
              onChange={enabled =>
                saveCustomRule({...(pending?.value ?? rule), enabled})
              }
            />
          )
        }
        onPress={openRule}
      />
    </PendingChangeRow>
  );
});
