import type { OfficeApi } from '@/api/officeApi';
import { createAccessLogRepository } from '@/db/accessLogRepository';
import { deleteExpiredOfficeData } from '@/db/cacheRetention';
import { createOfficeCopyRepository } from '@/db/officeCopyRepository';
import type { RepositoryDependencies } from '@/db/repositoryDependencies';
import { createRuleSetRepository } from '@/db/ruleSetRepository';
import { type CachedSchedule, createScheduleRepository } from '@/db/scheduleRepository';
import { createServiceListRepository } from '@/db/serviceListRepository';
import type { RuleSet } from '@/shared/rules/ruleSet';
import { createOfficeCopies, type OfficeCopies } from './officeCopies';
import { getScheduleWindow } from './scheduleWindow';

/** Both records are keyed by `homeId`. */
export interface CacheSnapshot {
  ruleSets: Record<string, RuleSet>;
  schedules: Record<string, CachedSchedule>;
}

/** The office data that the app keeps for offline use. A refresh rejects with an `ApiError`. */
export interface OfficeCache {
  officeCopies: OfficeCopies;
  loadSnapshot(): Promise<CacheSnapshot>;
  refreshRuleSet(homeId: string): Promise<RuleSet>;
  /** Downloads the rule set, the schedule, the first list page and the scheduled services. */
  refreshHome(homeId: string): Promise<void>;
  deleteExpiredData(homeIds: string[]): Promise<void>;
}

export function createOfficeCache(
  dependencies: RepositoryDependencies,
  api: OfficeApi,
): OfficeCache {
  const { database, clock } = dependencies;
  const ruleSets = createRuleSetRepository(dependencies);
  const schedules = createScheduleRepository(dependencies);
  const serviceList = createServiceListRepository(dependencies);
  const officeCopies = createOfficeCopies({
    api,
    clock,
    repository: createOfficeCopyRepository(dependencies),
    accessLog: createAccessLogRepository(dependencies),
  });

  async function refreshRuleSet(homeId: string): Promise<RuleSet> {
    const ruleSet = await api.getRuleSet(homeId);
    await ruleSets.saveRuleSet(homeId, ruleSet);
    return ruleSet;
  }

  return {
    officeCopies,
    refreshRuleSet,

    loadSnapshot: async () => ({
      ruleSets: await ruleSets.loadRuleSets(),
      schedules: await schedules.loadSchedules(),
    }),

    async refreshHome(homeId) {
      const { timeZone } = await refreshRuleSet(homeId);
      const window = getScheduleWindow(clock.now(), timeZone);
      const items = await api.getSchedule(homeId, window);
      await schedules.saveSchedule(homeId, items, window.to);
      await serviceList.replaceFirstPage(homeId, await api.listServices(homeId));
      await officeCopies.prefetchCopies(homeId, items);
    },

    deleteExpiredData: (homeIds) => deleteExpiredOfficeData(database, clock.now(), homeIds),
  };
}
