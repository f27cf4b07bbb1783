import { createRoot } from 'react-dom/client';
import type { PreviewApp } from '../page/preview-app';
import { PANEL_SECTIONS } from './sections';

/** Renders the panel into the shell, the document around the app's iframe, if there is one. */
export function mountPanel(app: PreviewApp): void {
  const panel = window.parent.document.getElementById('panel-sections');
  if (!panel) return;
  // A new container, because the previous one holds the React root from before the last restart.
  const container = panel.ownerDocument.createElement('div');
  panel.replaceChildren(container);
  createRoot(container).render(
    PANEL_SECTIONS.map((Section) => <Section key={Section.name} app={app} />),
  );
}
