import { buildModels } from './build-models';

buildModels();
