<?xml version="1.0" encoding="UTF-8"?>
<feed xmlns="http://www.w3.org/2005/Atom" xmlns:media="http://search.yahoo.com/mrss/" xml:lang="{{.Outlet.Language}}">
  <id>{{.Outlet.SiteURL}}</id>
  <title>{{html .Outlet.Name}}</title>
  <link href="{{.Outlet.SiteURL}}"/>
  <author><name>{{html .Outlet.Name}}</name></author>
  <updated>{{(index .Articles 0).PublishedAt.Format "2006-01-02T15:04:05.000Z07:00"}}</updated>
  {{- range .Articles}}
  <entry>
    <id>{{html ($.Outlet.BuildLink .Slug)}}</id>
    <title>{{html .Title}}</title>
    <link href="{{html ($.Outlet.BuildLink .Slug)}}"/>
    <updated>{{.PublishedAt.Format "2006-01-02T15:04:05.000Z07:00"}}</updated>
    <category term="{{html .Section}}"/>
    <media:keywords>{{html (join .Tags ", ")}}</media:keywords>
    <summary>{{html .Summary}}</summary>
    {{- if .Illustration}}
    <link rel="enclosure" type="image/jpeg" href="{{$.Outlet.BuildImageURL .Illustration}}"/>
    {{- end}}
    {{- if and $.Outlet.HasFullTextInFeed .BodyHTML}}
    <content type="html">{{html .BodyHTML}}</content>
    {{- end}}
  </entry>
  {{- end}}
</feed>
