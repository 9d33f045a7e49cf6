import type {Circle} from '@companion/core';
import {shallowEqual} from 'react-redux';
import {useAppSelector} from '../../store/hooks';
import {
  selectBooth,
  selectCatalogue,
  selectCircle,
  selectCirclesAt,
} from './slice';

export const useCatalogue = () => useAppSelector(selectCatalogue);

export const useBooth = (id: string | undefined) =>
  useAppSelector(state => selectBooth(state, id));

export const useBoothsOf = (circle: Circle) =>
  useAppSelector(
    state => circle.boothIds.flatMap(id => selectBooth(state, id) ?? []),
    shallowEqual,
  );

export const useCircle = (id: string | undefined) =>
  useAppSelector(state => selectCircle(state, id));

export const useCirclesAt = (boothId: string | undefined) =>
  useAppSelector(state => selectCirclesAt(state, boothId));

export const useHall = (code: string | undefined) =>
  useAppSelector(state =>
    selectCatalogue(state)?.halls.find(hall => hall.code === code),
  );
