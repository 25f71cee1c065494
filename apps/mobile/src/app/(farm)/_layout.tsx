export { FarmLayout as default } from '@/features/frame/farm-layout';

// A screen opened by its address has the tabs under it, so Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };
