package store

import (
	"context"
	"fmt"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"
)

const (
	listOrder   = "published_at DESC, id"
	listColumns = "id, publisher_id, rubric_id, title, summary, body_html, body_status, image_id, link, tags, " +
		"published_at, fetched_at, updated_at"
	// orderedScanPeriod bounds the scan of a filtered list. The planner cannot: it assumes that
	// matches are spread evenly over time, and that tags, rubrics and publishers are independent.
	orderedScanPeriod = 24 * time.Hour
)

// Cursor is a position in the list order: published_at descending, then id ascending.
type Cursor struct {
	PublishedAt time.Time
	ID          string
}

// ArticleQuery selects one page of articles. Conditions combine with AND, the values of a list
// with OR. A nil pointer or an empty list sets no condition.
type ArticleQuery struct {
	// Since selects articles with a later UpdatedAt.
	Since *time.Time
	// Before selects articles that follow the cursor.
	Before       *Cursor
	Limit        int
	Tags         []string
	RubricIDs    []string
	PublisherIDs []string
	IDs          []string
}

// ArticlePage is the result of an ArticleQuery.
type ArticlePage struct {
	Articles []Article
	// NextBefore is nil on the last page.
	NextBefore *Cursor
}

// ListArticles returns the page that query selects.
func (s *Store) ListArticles(ctx context.Context, query ArticleQuery) (ArticlePage, error) {
	// One extra row tells whether another page follows.
	articles, err := s.findArticles(ctx, query, query.Limit+1)
	if err != nil {
		return ArticlePage{}, fmt.Errorf("list articles: %w", err)
	}
	if len(articles) <= query.Limit {
		return ArticlePage{Articles: articles}, nil
	}
	last := articles[query.Limit-1]
	return ArticlePage{
		Articles:   articles[:query.Limit],
		NextBefore: &Cursor{PublishedAt: last.PublishedAt, ID: last.ID},
	}, nil
}

// findArticles reads a selective query in two parts. Up to a boundary time it scans in list order,
// which stops at once if matches are dense. If they are sparse, that scan would read the rest of the
// table, so the older matches come from the indexes of the conditions and are sorted.
func (s *Store) findArticles(ctx context.Context, query ArticleQuery, rowLimit int) ([]Article, error) {
	boundary, hasBoundary := query.findScanBoundary()
	if !hasBoundary {
		return readInListOrder(s.filterArticles(ctx, query), rowLimit)
	}
	newer, err := readInListOrder(s.filterArticles(ctx, query).Where("published_at > ?", boundary), rowLimit)
	if err != nil || len(newer) == rowLimit {
		return newer, err
	}

	remainingCount := rowLimit - len(newer)
	olderRows := s.filterArticles(ctx, query).Where("published_at <= ?", boundary).Select("id, published_at")
	// MATERIALIZED hides the order from the planner, which would otherwise choose the list-order index.
	pageIDs := gorm.Expr("WITH older AS MATERIALIZED (?) SELECT id FROM older ORDER BY "+listOrder+" LIMIT ?",
		olderRows, remainingCount)
	older, err := readInListOrder(s.db.WithContext(ctx).Where("id = ANY (ARRAY(?))", pageIDs), remainingCount)
	return append(newer, older...), err
}

// findScanBoundary returns the publication time at which a scan in list order should stop.
// The choice affects speed only, never the result.
func (query ArticleQuery) findScanBoundary() (boundary time.Time, hasBoundary bool) {
	switch {
	case query.Since != nil:
		// All articles published after Since match, and of the older ones only the few that changed.
		return *query.Since, true
	case len(query.Tags)+len(query.RubricIDs)+len(query.PublisherIDs) == 0:
		return time.Time{}, false
	case query.Before != nil && query.Before.PublishedAt.Before(time.Now()):
		return query.Before.PublishedAt.Add(-orderedScanPeriod), true
	default:
		return time.Now().Add(-orderedScanPeriod), true
	}
}

// filterArticles passes each list as one array, so that its length does not make a new prepared statement.
func (s *Store) filterArticles(ctx context.Context, query ArticleQuery) *gorm.DB {
	rows := s.db.WithContext(ctx).Model(&Article{})
	if query.Since != nil {
		rows = rows.Where("updated_at > ?", *query.Since)
	}
	if cursor := query.Before; cursor != nil {
		rows = rows.Where("published_at <= ? AND (published_at < ? OR id > ?)", cursor.PublishedAt, cursor.PublishedAt, cursor.ID)
	}
	if len(query.Tags) > 0 {
		rows = rows.Where("tags && ?", pq.StringArray(query.Tags))
	}
	if len(query.RubricIDs) > 0 {
		rows = rows.Where(query.getRubricCondition(), pq.StringArray(query.RubricIDs))
	}
	if len(query.PublisherIDs) > 0 {
		rows = rows.Where("publisher_id = ANY (?)", pq.StringArray(query.PublisherIDs))
	}
	if len(query.IDs) > 0 {
		rows = rows.Where("id = ANY (?)", pq.StringArray(query.IDs))
	}
	return rows
}

// getRubricCondition returns one of two equivalent conditions: the form that articles_by_tag
// serves together with tags, or the form that articles_by_rubric serves.
func (query ArticleQuery) getRubricCondition() string {
	if len(query.Tags) > 0 {
		return "ARRAY[rubric_id] && ?"
	}
	return "rubric_id = ANY (?)"
}

func readInListOrder(rows *gorm.DB, rowLimit int) ([]Article, error) {
	articles := make([]Article, 0, rowLimit)
	err := rows.Select(listColumns).Order(listOrder).Limit(rowLimit).Find(&articles).Error
	return articles, err
}

// ListFrequentTags returns at most tagLimit of candidateTags, ordered by how many of the newest
// articleCount articles carry them. The sample ends at the last full hour before the newest article,
// because a phone downloads all sources again whenever the result changes.
func (s *Store) ListFrequentTags(ctx context.Context, candidateTags []string, articleCount, tagLimit int) ([]string, error) {
	tags := []string{}
	err := s.db.WithContext(ctx).Raw(`
		SELECT tag
		FROM (
			SELECT tags FROM articles
			WHERE published_at <= (SELECT date_trunc('hour', max(published_at), 'UTC') FROM articles)
			ORDER BY `+listOrder+` LIMIT ?
		) AS newest, unnest(newest.tags) AS tag
		WHERE tag = ANY (?)
		GROUP BY tag ORDER BY count(*) DESC, tag LIMIT ?`,
		articleCount, pq.StringArray(candidateTags), tagLimit).Scan(&tags).Error
	if err != nil {
		return nil, fmt.Errorf("list frequent tags: %w", err)
	}
	return tags, nil
}
