import type {AppConfig} from './appConfig';
import generatedConfig from './bundledConfig.generated.json';

/** The server validated this file when it generated it, so launch does not. */
export const bundledConfig = generatedConfig as AppConfig;
