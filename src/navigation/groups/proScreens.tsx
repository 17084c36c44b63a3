import {AboutScreen} from '../../screens/About/AboutScreen';
import {BackupScreen} from '../../screens/Backup/BackupScreen';
import {BlockRulesScreen} from '../../screens/BlockRules/BlockRulesScreen';
import {LegalDocumentScreen} from '../../screens/LegalDocument/LegalDocumentScreen';
import {LicensesScreen} from '../../screens/Licenses/LicensesScreen';
import {PaywallScreen} from '../../screens/Paywall/PaywallScreen';
import {RuleEditorScreen} from '../../screens/RuleEditor/RuleEditorScreen';
import {ThemeScreen} from '../../screens/Theme/ThemeScreen';
import {SLIDE_UP_OPTIONS, Stack} from '../Stack';

export const proScreens = (
  <>
    <Stack.Screen name="BlockRules" component={BlockRulesScreen} />
    <Stack.Screen name="Theme" component={ThemeScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="LegalDocument" component={LegalDocumentScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
    <Stack.Group screenOptions={SLIDE_UP_OPTIONS}>
      <Stack.Screen name="Paywall" component={PaywallScreen} />
      <Stack.Screen name="RuleEditor" component={RuleEditorScreen} />
    </Stack.Group>
  </>
);
