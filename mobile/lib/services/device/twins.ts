/** Fails the type check when a `.web.ts` twin stops offering what its phone adapter does. */
type Twin<Phone, Web extends Phone> = Web;

export type Twins = [
  Twin<typeof import('./alerting'), typeof import('./alerting.web')>,
  Twin<typeof import('./files'), typeof import('./files.web')>,
  Twin<typeof import('./http'), typeof import('./http.web')>,
  Twin<typeof import('./location'), typeof import('./location.web')>,
  Twin<typeof import('./notifications'), typeof import('./notifications.web')>,
  Twin<typeof import('./photoFiles'), typeof import('./photoFiles.web')>,
  Twin<typeof import('./scanner'), typeof import('./scanner.web')>,
  Twin<typeof import('./serverAddress'), typeof import('./serverAddress.web')>,
  Twin<typeof import('./settings'), typeof import('./settings.web')>,
  Twin<typeof import('./sounds'), typeof import('./sounds.web')>,
  Twin<typeof import('./sqlite'), typeof import('./sqlite.web')>,
  Twin<typeof import('./tokenVault'), typeof import('./tokenVault.web')>,
  Twin<typeof import('./tracking'), typeof import('./tracking.web')>,
  Twin<typeof import('./uptime'), typeof import('./uptime.web')>,
];
