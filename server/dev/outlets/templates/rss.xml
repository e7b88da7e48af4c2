<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/" xmlns:media="http://search.yahoo.com/mrss/">
  <channel>
    <title>{{html .Outlet.Name}}</title>
    <link>{{.Outlet.SiteURL}}</link>
    <description>{{html .Outlet.Name}}</description>
    <language>{{.Outlet.Language}}</language>
    {{- range .Articles}}
    <item>
      <title>{{html .Title}}</title>
      <link>{{html ($.Outlet.BuildLink .Slug)}}</link>
      <guid isPermaLink="false">{{html .Slug}}</guid>
      <pubDate>{{.PublishedAt.Format "Mon, 02 Jan 2006 15:04:05 -0700"}}</pubDate>
      <category>{{html .Section}}</category>
      <media:keywords>{{html (join .Tags ", ")}}</media:keywords>
      <description>{{html (html .Summary)}}</description>
      {{- if .Illustration}}
      <enclosure url="{{$.Outlet.BuildImageURL .Illustration}}" type="image/jpeg" length="0"/>
      {{- end}}
      {{- if and $.Outlet.HasFullTextInFeed .BodyHTML}}
      <content:encoded>{{html .BodyHTML}}</content:encoded>
      {{- end}}
    </item>
    {{- end}}
  </channel>
</rss>
