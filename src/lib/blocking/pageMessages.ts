import * as z from 'zod';
import {BLOCK_REASONS} from './decisions';
import type {NavigationState, PageReport} from './decisions';
import {isSignInKind} from './evaluateRoute';
import type {NavigationPolicy} from './navigationPolicy';
import {PAGE_MESSAGE_SOURCE} from './pageRules';
import {findRouteKind} from './platformRoutes';
import {isHandoffKind} from './routeTable';

const MAX_MESSAGE_LENGTH = 200;

const envelopeSchema = z.object({source: z.literal(PAGE_MESSAGE_SOURCE)});

const triggerSchema = z.object({
  trigger: z.enum(['link', 'redirect']).optional(),
});

const reportSchema = z.discriminatedUnion('action', [
  triggerSchema.extend({
    action: z.literal('block'),
    reason: z.enum(BLOCK_REASONS),
  }),
  triggerSchema.extend({action: z.literal('signInExit')}),
]) satisfies z.ZodType<PageReport>;

/**
 * Any script in any frame can post a message. Returns null unless `data` is a
 * decision from one of the platform's hosts. No message can allow a page.
 */
export function parsePageMessage(
  data: string,
  sourceUrl: string,
  {platform, initialState}: NavigationPolicy,
  state: NavigationState = initialState,
): PageReport | null {
  const sourceKind = findRouteKind(sourceUrl, platform);
  if (sourceKind === null || isHandoffKind(sourceKind)) {
    return null;
  }
  const report = parseReport(data);
  // The page cannot tell that the previous origin was a sign-in page.
  return report && isSignInKind(state.routeKind)
    ? {action: 'signInExit', trigger: report.trigger}
    : report;
}

function parseReport(data: string): PageReport | null {
  if (data.length > MAX_MESSAGE_LENGTH) {
    return null;
  }
  try {
    const message: unknown = JSON.parse(data);
    envelopeSchema.parse(message);
    return reportSchema.parse(message);
  } catch {
    return null;
  }
}
