import { invariant } from 'es-toolkit/util';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Session } from '@/auth/session';
import type { AppDependencies } from '@/device/appDependencies';
import type { FuneralHome } from '@/shared/model/user';
import type { RuleSet } from '@/shared/rules/ruleSet';
import type { Runtime } from './createRuntime';
import type { UserRuntime } from './userRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);
export const UserRuntimeContext = createContext<UserRuntime | null>(null);
export const CurrentHomeContext = createContext<FuneralHome | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  invariant(runtime, 'useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useDependencies(): AppDependencies {
  return useRuntime().dependencies;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectionStore, (state) => state.isOnline);
}

export function useUserRuntime(): UserRuntime {
  const userRuntime = use(UserRuntimeContext);
  invariant(userRuntime, 'useUserRuntime requires a signed-in user');
  return userRuntime;
}

export function useSession(): Session {
  return useStore(useUserRuntime().session.store);
}

export function useHomes(): FuneralHome[] {
  return useSession().homes;
}

export function useCurrentHome(): FuneralHome {
  const home = use(CurrentHomeContext);
  invariant(home, 'useCurrentHome requires a selected funeral home');
  return home;
}

/** A home's rule set is cached before the home can be selected, and stays until sign-out. */
export function useRuleSet(homeId: string): RuleSet {
  const ruleSet = useStore(useUserRuntime().cacheStore, (state) => state.ruleSets[homeId]);
  invariant(ruleSet, `Rule set is not cached: homeId=${homeId}`);
  return ruleSet;
}
