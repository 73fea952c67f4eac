import type { MigrationInterface, QueryRunner } from 'typeorm';

// Keys, checks and indexes are declared here only; the entities map columns.
const TABLES: Record<string, string> = {
  users: `
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    handle TEXT NOT NULL COLLATE NOCASE UNIQUE,
    role TEXT NOT NULL,
    gemBalance INTEGER NOT NULL CHECK (gemBalance >= 0),
    passExpiresAt INTEGER,
    paper TEXT NOT NULL,
    createdAt INTEGER NOT NULL`,
  sign_in_codes: `
    id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
    email TEXT NOT NULL,
    salt TEXT NOT NULL,
    codeHash TEXT NOT NULL,
    tries INTEGER NOT NULL,
    used INTEGER NOT NULL,
    createdAt INTEGER NOT NULL`,
  sessions: `
    tokenHash TEXT PRIMARY KEY,
    userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    createdAt INTEGER NOT NULL`,
  designs: `
    id TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    version INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    contentHash TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    document TEXT`,
  entitlements: `
    id TEXT PRIMARY KEY,
    userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    productId TEXT NOT NULL,
    kind TEXT NOT NULL,
    quantity INTEGER NOT NULL,
    daysGranted INTEGER NOT NULL,
    transactionId TEXT NOT NULL UNIQUE,
    createdAt INTEGER NOT NULL`,
  patterns: `
    id TEXT PRIMARY KEY,
    ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    edition TEXT NOT NULL,
    designId TEXT NOT NULL,
    designVersion INTEGER NOT NULL,
    galleryId TEXT,
    sourceGalleryId TEXT,
    name TEXT NOT NULL,
    widthIn REAL NOT NULL,
    heightIn REAL NOT NULL,
    pieceCount INTEGER NOT NULL,
    fabricCount INTEGER NOT NULL,
    paper TEXT NOT NULL,
    status TEXT NOT NULL,
    holdsGem INTEGER NOT NULL,
    attempts INTEGER NOT NULL,
    failureMessage TEXT,
    pdfBytes INTEGER,
    svgZipBytes INTEGER,
    storeReview TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    design TEXT NOT NULL`,
  gallery_items: `
    id TEXT PRIMARY KEY,
    edition TEXT NOT NULL UNIQUE,
    authorId TEXT REFERENCES users ON DELETE SET NULL,
    byPublisher INTEGER NOT NULL,
    title TEXT NOT NULL,
    widthIn REAL NOT NULL,
    heightIn REAL NOT NULL,
    pieceCount INTEGER NOT NULL,
    fabricCount INTEGER NOT NULL,
    favoriteCount INTEGER NOT NULL CHECK (favoriteCount >= 0),
    publishedAt INTEGER NOT NULL`,
  gallery_snapshots: `
    galleryId TEXT PRIMARY KEY REFERENCES gallery_items ON DELETE CASCADE,
    design TEXT NOT NULL`,
  favorites: `
    userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    galleryId TEXT NOT NULL REFERENCES gallery_items ON DELETE CASCADE,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (userId, galleryId)`,
  comments: `
    id TEXT PRIMARY KEY,
    galleryId TEXT NOT NULL REFERENCES gallery_items ON DELETE CASCADE,
    userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    status TEXT NOT NULL,
    openReports INTEGER NOT NULL,
    createdAt INTEGER NOT NULL,
    text TEXT NOT NULL`,
  comment_reports: `
    commentId TEXT NOT NULL REFERENCES comments ON DELETE CASCADE,
    userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (commentId, userId)`,
  kit_orders: `
    id TEXT PRIMARY KEY,
    serial INTEGER NOT NULL UNIQUE,
    userId TEXT REFERENCES users ON DELETE SET NULL,
    patternId TEXT NOT NULL,
    designId TEXT NOT NULL,
    name TEXT NOT NULL,
    requestHash TEXT NOT NULL,
    totalCents INTEGER NOT NULL,
    currency TEXT NOT NULL,
    status TEXT NOT NULL,
    checkoutUrl TEXT,
    createdAt INTEGER NOT NULL,
    address TEXT,
    lines TEXT NOT NULL`,
  feedback: `
    id TEXT PRIMARY KEY,
    userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    category TEXT NOT NULL,
    designId TEXT,
    createdAt INTEGER NOT NULL,
    message TEXT NOT NULL,
    design TEXT`,
  videos: `
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    summary TEXT NOT NULL,
    durationSec REAL NOT NULL,
    createdAt INTEGER NOT NULL`,
  packs: `
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    releaseDate TEXT NOT NULL,
    artistCredit TEXT NOT NULL,
    license TEXT NOT NULL`,
  motifs: `
    id TEXT PRIMARY KEY,
    packId TEXT REFERENCES packs,
    changedAt INTEGER NOT NULL,
    motif TEXT NOT NULL`,
  fabrics: `
    id TEXT PRIMARY KEY,
    changedAt INTEGER NOT NULL,
    fabric TEXT NOT NULL`,
};

const INDEXES: Record<string, string> = {
  sign_in_codes_by_email: 'sign_in_codes (email)',
  sign_in_codes_by_age: 'sign_in_codes (createdAt)',
  sessions_by_user: 'sessions (userId)',
  designs_by_owner: 'designs (ownerId)',
  entitlements_by_user: 'entitlements (userId, createdAt, id)',
  patterns_by_owner: 'patterns (ownerId, createdAt, id)',
  patterns_by_edition: 'patterns (ownerId, edition)',
  patterns_by_status: 'patterns (status, createdAt)',
  patterns_by_review: 'patterns (storeReview, status, createdAt, id)',
  gallery_newest: 'gallery_items (publishedAt, id)',
  gallery_popular: 'gallery_items (favoriteCount, publishedAt, id)',
  gallery_by_publisher: 'gallery_items (byPublisher, publishedAt, id)',
  gallery_by_author: 'gallery_items (authorId)',
  favorites_newest: 'favorites (userId, createdAt, galleryId)',
  comments_by_item: 'comments (galleryId, createdAt, id)',
  comments_by_user: 'comments (userId)',
  comments_by_reports: 'comments (openReports)',
  comment_reports_by_user: 'comment_reports (userId)',
  kit_orders_by_user: 'kit_orders (userId, createdAt, id)',
  feedback_by_user: 'feedback (userId)',
  motifs_by_change: 'motifs (changedAt)',
  motifs_by_pack: 'motifs (packId)',
  fabrics_by_change: 'fabrics (changedAt)',
};

export class FirstRelease1799280000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    for (const [name, columns] of Object.entries(TABLES))
      await runner.query(`CREATE TABLE ${name} (${columns}) STRICT`);
    for (const [name, columns] of Object.entries(INDEXES)) await runner.query(`CREATE INDEX ${name} ON ${columns}`);
  }

  async down(runner: QueryRunner): Promise<void> {
    for (const name of Object.keys(TABLES).reverse()) await runner.query(`DROP TABLE ${name}`);
  }
}
