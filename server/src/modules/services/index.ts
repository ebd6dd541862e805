import type { Module } from '../../platform/module';
import { accessCommunity } from '../communities';
import { listServices } from './queries';
import { addSamples } from './samples';

export {
  announceServices,
  saveServices,
  type ServiceEntry,
  toService,
} from './catalogue';
export { subjectStems } from './subject';

export const servicesModule: Module = {
  routes: {
    async listServices({ db }, { userId, params, query }) {
      const { community } = await accessCommunity(
        db,
        userId,
        params.communityId,
      );
      return listServices(db, community.cityKey, query);
    },
  },
  addSamples,
};
