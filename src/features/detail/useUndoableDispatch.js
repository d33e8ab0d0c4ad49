import { useDispatch } from "react-redux";
import { showUndoToast } from "../../../components/toasts";
import { undoChange } from "../../redux/visitActions";

/** Returns a function that dispatches a visit thunk and, if it changed anything, shows `message` with Undo. */
export function useUndoableDispatch() {
  const dispatch = useDispatch();
  return function dispatchWithUndo(thunk, message) {
    const change = dispatch(thunk);
    if (change) {
      showUndoToast(message, () => dispatch(undoChange(change)));
    }
  };
}
