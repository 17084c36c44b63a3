import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useShowSnackbar} from '../../components/Snackbar';
import {usePendingChange} from '../../hooks/usePendingChange';
import {useStrictModeActions} from '../../hooks/useStrictModeActions';
import {
  parseCustomRule,
  type CustomRuleError,
} from '../../lib/blocking/customRules';
import {useServices} from '../../lib/services/ServicesContext';
import {useCollection, useConfig} from '../../lib/store/StoresContext';
import type {CustomRule} from '../../types/customRule';
import type {PlatformId} from '../../types/identifiers';

interface RuleForm {
  /** The rule before the edits and before its pending change. */
  initialRule: CustomRule;
  kind: CustomRule['kind'];
  text: string;
  /** What would be saved. Null while `text` is invalid. */
  pattern: string | null;
  /** Null until the first attempt to save. */
  error: CustomRuleError | null;
  hasChanges: boolean;
  isFinished: boolean;
  setKind(kind: CustomRule['kind']): void;
  setText(text: string): void;
  saveRule(): void;
  deleteRule(): void;
}

export function useRuleForm(platformId: PlatformId, ruleId?: string): RuleForm {
  const {t} = useTranslation();
  const {device} = useServices();
  const showSnackbar = useShowSnackbar();
  const {saveCustomRule, deleteCustomRule} = useStrictModeActions();
  const config = useConfig();
  const rules = useCollection('customRules');
  const storedRule = rules.find(({id}) => id === ruleId);
  const [ruleOnMount] = useState<CustomRule>(
    () =>
      storedRule ?? {
        id: device.createUuid(),
        platformId,
        kind: 'pathPrefix',
        pattern: '',
        enabled: true,
      },
  );
  const initialRule = storedRule ?? ruleOnMount;
  const pending = usePendingChange({
    kind: 'customRule',
    recordId: initialRule.id,
  });
  const [editedKind, setKind] = useState<CustomRule['kind']>();
  const [editedText, setText] = useState<string>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  // Editing continues from a pending change, so that saving does not cancel it.
  const savedRule = pending?.value ?? initialRule;
  const kind = editedKind ?? savedRule.kind;
  const text = editedText ?? savedRule.pattern;
  const otherRules = rules.filter(({id}) => id !== initialRule.id);
  const result = parseCustomRule({config, platformId, kind, text, otherRules});
  const pattern = 'pattern' in result ? result.pattern : null;

  function saveRule(): void {
    // On a small phone the keyboard would cover an error message.
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (pattern === null || isFinished) {
      return;
    }
    if (saveCustomRule({...initialRule, kind, pattern}) === 'applied') {
      showSnackbar({text: t('rules.saved')});
    }
    setIsFinished(true);
  }

  function deleteRule(): void {
    if (isFinished) {
      return;
    }
    if (deleteCustomRule(initialRule.id) === 'applied') {
      showSnackbar({
        text: t('rules.deleted'),
        action: {
          label: t('common.undo'),
          onPress: () => saveCustomRule(initialRule),
        },
      });
    }
    setIsFinished(true);
  }

  return {
    initialRule,
    kind,
    text,
    pattern,
    error: isSubmitted && 'error' in result ? result.error : null,
    hasChanges:
      text.trim() !== savedRule.pattern ||
      (text !== '' && kind !== savedRule.kind),
    isFinished,
    setKind,
    setText,
    saveRule,
    deleteRule,
  };
}
