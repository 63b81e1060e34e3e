import { use, useMemo } from 'react';
import { useHistory } from 'react-router-dom';
import { DetailBeside, MayNavigate } from './page-shown';
import { paths } from './paths';

export interface Navigation {
  open: (path: string) => void;
  /** Takes the place of this page, so that Back never returns to a form that was sent. */
  replace: (path: string) => void;
  back: () => void;
}

/** `parent` is where Back leads from a page that was opened by its address. */
export function useNavigation(parent: string = paths.home): Navigation {
  // The mark lives in the browser's history entry, so it outlives a reload.
  const history = useHistory<{ pushed: true } | undefined>();
  const mayNavigate = use(MayNavigate);
  const hasDetail = use(DetailBeside) !== null;

  return useMemo(() => {
    // Neither a second tap nor a slow answer may navigate from a page that has been left.
    const once =
      <Args extends unknown[]>(go: (...args: Args) => void) =>
      (...args: Args): void => {
        if (!mayNavigate.current) return;
        mayNavigate.current = false;
        go(...args);
      };
    const replace = once((path: string) => history.replace(path, history.location.state));
    // The next row's detail takes the place of the last, so that Back does not go through them all.
    if (hasDetail) return { open: replace, replace, back: once(() => history.push(parent)) };
    return {
      open: once((path: string) => history.push(path, { pushed: true })),
      replace,
      back: once(() =>
        history.location.state?.pushed ? history.goBack() : history.replace(parent),
      ),
    };
  }, [history, mayNavigate, parent, hasDetail]);
}
