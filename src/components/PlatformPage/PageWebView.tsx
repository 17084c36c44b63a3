import {memo, useState, type ReactNode} from 'react';
import {buildPageScript} from '../../lib/blocking/pageScript';
import {useServices} from '../../lib/services/ServicesContext';
import type {PageController} from './PageController';

interface PageWebViewProps {
  page: PageController;
  containerId: string;
}

/** The web view of the page's current mount. Key it by `mount.id`. */
export const PageWebView = memo(function MountedWebView({
  page,
  containerId,
}: PageWebViewProps): ReactNode {
  const {Browser} = useServices();
  const [mountProps] = useState(() => {
    const {mount, policy} = page.state.getState();
    return {
      startUrl: mount.url,
      userAgent: mount.userAgent,
      pageScript: buildPageScript(policy),
      ...page.createHandlers(mount.id),
    };
  });
  return (
    <Browser ref={page.browserRef} containerId={containerId} {...mountProps} />
  );
});
