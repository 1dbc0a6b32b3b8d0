import type { Position } from '@pedalane/core';
import type { DeviceLog, DeviceSettings, LaunchOptions } from '../../dev/preview/simulatorTypes';
import type {} from '../../dev/preview/simulator';
import type { Page } from '@playwright/test';

import type { MapLine, MapViewport } from '@/lib/device/mapView';

import { getServerUrls } from './serverUrls';

/** Drives the preview's simulated phone. Specs reach the app itself through `page`. */
export class Phone {
  constructor(
    private readonly page: Page,
    private readonly defaultOptions: LaunchOptions,
  ) {}

  /** Starts the app. A second call restarts it with its stored data and tokens. */
  async launchApp(options: LaunchOptions = {}): Promise<void> {
    const query = new URLSearchParams({
      launch: JSON.stringify({ ...this.defaultOptions, ...options }),
    });
    await this.page.goto(`${getServerUrls().previewUrl}/?${query}`);
    await this.page
      .getByRole('tab', { includeHidden: true })
      .first()
      .waitFor({ state: 'attached' });
  }

  updateSettings(settings: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate((value) => window.simulator.updateSettings(value), settings);
  }

  leaveAndResumeApp(): Promise<void> {
    return this.page.evaluate(() => window.simulator.leaveAndResumeApp());
  }

  getDeviceLog(): Promise<DeviceLog> {
    return this.page.evaluate(() => window.simulator.getState());
  }

  moveTo(position: Position): Promise<void> {
    return this.page.evaluate((value) => window.simulator.rider.moveTo(value), position);
  }

  /** Rides `distanceM` further along the drawn route at once. `Infinity` rides to its end. */
  async rideAlongRoute(distanceM: number): Promise<void> {
    await this.waitForMap();
    await this.page.evaluate((value) => window.simulator.rider.rideAlongRoute(value), distanceM);
  }

  /** Moves to `distanceM` from the drawn route. 0 returns to it. */
  async moveOffRoute(distanceM: number): Promise<void> {
    await this.waitForMap();
    await this.page.evaluate((value) => window.simulator.rider.moveOffRoute(value), distanceM);
  }

  /** Waits until the visible screen has a map that is drawn and at rest. */
  async waitForMap(): Promise<void> {
    await this.page.waitForFunction(
      () => window.simulator.findVisibleMap()?.map.getContainer().ariaBusy === 'false',
    );
  }

  async getMapViewport(): Promise<MapViewport | undefined> {
    await this.waitForMap();
    return this.page.evaluate(() => window.simulator.findVisibleMap()?.viewport);
  }

  async getMapLines(): Promise<Omit<MapLine, 'onPress'>[]> {
    await this.waitForMap();
    return this.page.evaluate(() => window.simulator.findVisibleMap()?.lines ?? []);
  }

  /** `position` must be in view and not under a control. */
  async pressMap(position: Position): Promise<void> {
    await this.page.mouse.click(...(await this.projectPosition(position)));
  }

  /** `position` must be in view and not under a control. */
  async longPressMap(position: Position): Promise<void> {
    // The preview takes a right click for a long press. Unlike a held button, it races no timer.
    await this.page.mouse.click(...(await this.projectPosition(position)), { button: 'right' });
  }

  private async projectPosition(position: Position): Promise<[x: number, y: number]> {
    await this.waitForMap();
    return this.page.evaluate((value) => {
      const map = window.simulator.findVisibleMap()?.map;
      if (!map) throw new Error('The visible screen has no map');
      const { left, top } = map.getContainer().getBoundingClientRect();
      const { x, y } = map.project(value);
      return [left + x, top + y];
    }, position);
  }
}
