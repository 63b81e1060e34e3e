import { use, useMemo } from 'react';
import { useHistory } from 'react-router-dom';
import { ListAddress, MayNavigate } from './page-shown';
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
  const listAddress = use(ListAddress);

  return useMemo(() => {
    // Neither a second tap nor a slow answer may navigate from a page that has been left.
    const once =
      <Args extends unknown[]>(go: (...args: Args) => void) =>
      (...args: Args): void => {
        if (!mayNavigate.current) return;
        mayNavigate.current = false;
        go(...args);
      };
    // Asked at the tap, so that opening a detail does not redraw its list.
    const hasDetail = (): boolean =>
      listAddress !== null && history.location.pathname !== listAddress;
    const replace = (path: string): void => history.replace(path, history.location.state);
    return {
      // The next row's detail takes the place of the last, so that Back does not go through them all.
      open: once((path: string) =>
        hasDetail() ? replace(path) : history.push(path, { pushed: true }),
      ),
      replace: once(replace),
      back: once(() => {
        if (hasDetail()) history.push(parent);
        else if (history.location.state?.pushed) history.goBack();
        else history.replace(parent);
      }),
    };
  }, [history, mayNavigate, parent, listAddress]);
}
