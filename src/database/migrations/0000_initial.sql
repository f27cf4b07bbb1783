CREATE TABLE `albums` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`artist` text NOT NULL,
	`artistId` text,
	`year` integer,
	`genre` text,
	`trackCount` integer NOT NULL,
	`discCount` integer NOT NULL,
	`durationMs` integer NOT NULL,
	`format` text NOT NULL,
	`codec` text,
	`sampleRate` integer NOT NULL,
	`bitDepth` integer,
	`dsdRate` integer,
	`artworkPath` text,
	`fallbackArtworkPath` text,
	`albumKey` text NOT NULL,
	`sortKey` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `albumsBySortKey` ON `albums` (`sortKey`,`id`);--> statement-breakpoint
CREATE INDEX `albumsByAlbumKey` ON `albums` (`albumKey`);--> statement-breakpoint
CREATE TABLE `artistInfo` (
	`artistName` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`sourceId` text NOT NULL,
	`pageUrl` text NOT NULL,
	`bio` text,
	`imageUrl` text,
	`localImagePath` text,
	`imageSizeBytes` integer NOT NULL,
	`fetchedAt` integer NOT NULL,
	`userOverride` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `coverLookups` (
	`albumId` text PRIMARY KEY NOT NULL,
	`artistName` text NOT NULL,
	`imageSizeBytes` integer NOT NULL,
	`fetchedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `coverLookupsByArtistName` ON `coverLookups` (`artistName`);--> statement-breakpoint
CREATE TABLE `artists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`trackCount` integer NOT NULL,
	`albumCount` integer NOT NULL,
	`artworkPath` text,
	`sortKey` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `artistsBySortKey` ON `artists` (`sortKey`,`id`);--> statement-breakpoint
CREATE TABLE `trackArtists` (
	`trackId` text NOT NULL,
	`artistId` text NOT NULL,
	`name` text NOT NULL,
	`position` integer NOT NULL,
	PRIMARY KEY(`trackId`, `artistId`),
	FOREIGN KEY (`trackId`) REFERENCES `tracks`(`id`) ON UPDATE cascade ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `trackArtistsByArtistId` ON `trackArtists` (`artistId`);--> statement-breakpoint
CREATE TABLE `eqBands` (
	`presetId` text NOT NULL,
	`position` integer NOT NULL,
	`type` text NOT NULL,
	`freqHz` real NOT NULL,
	`gainDb` real NOT NULL,
	`q` real NOT NULL,
	PRIMARY KEY(`presetId`, `position`),
	FOREIGN KEY (`presetId`) REFERENCES `eqPresets`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `eqPresets` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`mode` text NOT NULL,
	`preampDb` real NOT NULL,
	`position` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `playlistEntries` (
	`id` text PRIMARY KEY NOT NULL,
	`playlistId` text NOT NULL,
	`trackId` text NOT NULL,
	`position` integer NOT NULL,
	FOREIGN KEY (`playlistId`) REFERENCES `playlists`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`trackId`) REFERENCES `tracks`(`id`) ON UPDATE cascade ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `playlistEntriesByPosition` ON `playlistEntries` (`playlistId`,`position`);--> statement-breakpoint
CREATE INDEX `playlistEntriesByTrackId` ON `playlistEntries` (`trackId`);--> statement-breakpoint
CREATE TABLE `playlists` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`pinnedToWidget` integer DEFAULT false NOT NULL,
	`sortKey` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `queueItems` (
	`position` integer PRIMARY KEY NOT NULL,
	`id` integer NOT NULL,
	`trackId` text NOT NULL,
	`source` text NOT NULL,
	`unshuffledIndex` integer NOT NULL,
	FOREIGN KEY (`trackId`) REFERENCES `tracks`(`id`) ON UPDATE cascade ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `queueItemsByTrackId` ON `queueItems` (`trackId`);--> statement-breakpoint
CREATE TABLE `indexedSearchItems` (
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`signature` text NOT NULL,
	PRIMARY KEY(`kind`, `id`)
);
--> statement-breakpoint
CREATE TABLE `tracks` (
	`id` text PRIMARY KEY NOT NULL,
	`storage` text NOT NULL,
	`relativePath` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`downloadState` text NOT NULL,
	`format` text NOT NULL,
	`codec` text,
	`durationMs` integer NOT NULL,
	`sampleRate` integer NOT NULL,
	`bitDepth` integer,
	`dsdRate` integer,
	`channelCount` integer,
	`title` text NOT NULL,
	`artist` text NOT NULL,
	`albumArtist` text,
	`album` text NOT NULL,
	`trackNo` integer,
	`discNo` integer,
	`year` integer,
	`genre` text,
	`rgTrackGainDb` real,
	`rgTrackPeak` real,
	`rgAlbumGainDb` real,
	`rgAlbumPeak` real,
	`artworkPath` text,
	`isFavorite` integer DEFAULT false NOT NULL,
	`addedAt` integer NOT NULL,
	`playCount` integer DEFAULT 0 NOT NULL,
	`lastPlayedAt` integer,
	`artistId` text NOT NULL,
	`albumId` text NOT NULL,
	`isRemoved` integer DEFAULT false NOT NULL,
	`isMissing` integer DEFAULT false NOT NULL,
	`modifiedAt` integer,
	`coverSignature` text,
	`albumKey` text NOT NULL,
	`albumArtistId` text,
	`albumOrderKey` text NOT NULL,
	`isCompilation` integer NOT NULL,
	`sortKey` text NOT NULL,
	`searchText` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tracksBySortKey` ON `tracks` (`sortKey`,`id`,`searchText`,`durationMs`,`isFavorite`) WHERE isRemoved = 0 and isMissing = 0;--> statement-breakpoint
CREATE INDEX `tracksByAlbumId` ON `tracks` (`albumId`);--> statement-breakpoint
CREATE INDEX `tracksByAlbumKey` ON `tracks` (`albumKey`);