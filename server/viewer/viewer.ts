import type { ViewerFailure, ViewerRequest } from '@doorstep/contract';
import { askApp, tellApp } from './host';

const zoomSteps = [1, 1.5, 2, 3, 4];

const scroller = document.getElementById('scroller') as HTMLDivElement;
const controls = document.getElementById('controls') as HTMLElement;
const position = document.getElementById('position') as HTMLElement;
const zoomIn = document.getElementById('zoom-in') as HTMLElement;
const zoomOut = document.getElementById('zoom-out') as HTMLElement;

function dress({ title, language, labels, colors }: ViewerRequest): void {
  document.title = title;
  document.documentElement.lang = language;
  scroller.setAttribute('aria-label', title);
  zoomIn.setAttribute('aria-label', labels.zoomIn);
  zoomOut.setAttribute('aria-label', labels.zoomOut);
  for (const [name, color] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}

async function download(request: ViewerRequest): Promise<Blob | ViewerFailure> {
  try {
    const response = await fetch(request.fileUrl, {
      headers: { authorization: `Bearer ${request.token}` },
    });
    if (response.ok) return await response.blob();
    return response.status < 500 ? 'missing' : 'offline';
  } catch {
    return 'offline';
  }
}

async function showPhoto(
  file: Blob,
  title: string,
): Promise<(zoom: number) => void> {
  const image = new Image();
  image.alt = title;
  image.src = URL.createObjectURL(file);
  await image.decode();
  scroller.replaceChildren(image);
  return zoom => scroller.style.setProperty('--zoom', String(zoom));
}

function offerZoom(setZoom: (zoom: number) => void): void {
  let step = 0;
  function move(by: number): void {
    step = Math.min(Math.max(step + by, 0), zoomSteps.length - 1);
    setZoom(zoomSteps[step] ?? 1);
  }
  zoomIn.addEventListener('click', () => move(1));
  zoomOut.addEventListener('click', () => move(-1));
  controls.hidden = false;
}

async function show(request: ViewerRequest): Promise<ViewerFailure | null> {
  const [file, pdf] = await Promise.all([
    download(request),
    import('./pdf').catch(() => null),
  ]);
  if (typeof file === 'string') return file;
  if (!pdf) return 'offline';
  try {
    offerZoom(
      file.type.startsWith('image/')
        ? await showPhoto(file, request.title)
        : await pdf.showPdf(
            scroller,
            await file.arrayBuffer(),
            (page, count) => {
              position.textContent = request.labels.page
                .replace('{page}', String(page))
                .replace('{count}', String(count));
            },
          ),
    );
    return null;
  } catch (error) {
    const needsPassword =
      error instanceof Error && error.name === 'PasswordException';
    return needsPassword ? 'locked' : 'unreadable';
  }
}

// A link in a document never loads here: the app opens it outside.
scroller.addEventListener('click', event => {
  const url = (event.target as Element).closest('a')?.getAttribute('href');
  if (!url || url.startsWith('#')) return;
  event.preventDefault();
  tellApp({ type: 'link', url });
});

void askApp().then(async request => {
  dress(request);
  const reason = await show(request);
  tellApp(reason ? { type: 'failed', reason } : { type: 'shown' });
});
