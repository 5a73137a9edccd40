import { useDispatch, useSelector } from 'react-redux';
import type { AppStore } from './createStore';
import type { RootState } from './state';

export const useAppSelector = useSelector.withTypes<RootState>();

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
