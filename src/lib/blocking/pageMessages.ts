import * as z from 'zod';
import {BLOCK_REASONS} from './decisions';
import type {DenyDecision, NavigationState} from './decisions';
import {isSignInKind} from './evaluateRoute';
import type {NavigationPolicy} from './navigationPolicy';
import {PAGE_MESSAGE_SOURCE} from './pageRules';
import {findRouteKind} from './platformRoutes';
import {isHandoffKind} from './routeTable';

const MAX_MESSAGE_LENGTH = 200;

const envelopeSchema = z.object({source: z.literal(PAGE_MESSAGE_SOURCE)});

const decisionSchema = z.discriminatedUnion('action', [
  z.object({action: z.literal('block'), reason: z.enum(BLOCK_REASONS)}),
  z.object({action: z.literal('signInExit')}),
]) satisfies z.ZodType<DenyDecision>;

/**
 * Any script in any frame can post a message. Returns null unless `data` is a
 * decision from one of the platform's hosts. No message can allow a page.
 */
export function parsePageMessage(
  data: string,
  sourceUrl: string,
  {platform, initialState}: NavigationPolicy,
  state: NavigationState = initialState,
): DenyDecision | null {
  const sourceKind = findRouteKind(sourceUrl, platform);
  if (sourceKind === null || isHandoffKind(sourceKind)) {
    return null;
  }
  const decision = parseDecision(data);
  // The page cannot tell that the previous origin was a sign-in page.
  return decision && isSignInKind(state.routeKind)
    ? {action: 'signInExit'}
    : decision;
}

function parseDecision(data: string): DenyDecision | null {
  if (data.length > MAX_MESSAGE_LENGTH) {
    return null;
  }
  try {
    const message: unknown = JSON.parse(data);
    envelopeSchema.parse(message);
    return decisionSchema.parse(message);
  } catch {
    return null;
  }
}
